import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { addCarer } from "../carers/testing/add-carer";
import { onlineVet, ownerWithPet } from "../calls/testing/scenes";
import { openSocket } from "../socket/testing/test-socket";
import { caller, queryPostgres, startPostgres, startTestServer } from "../testing";
import { command } from "../testing/command";
import { createHousehold } from "../testing/household";
import { temporaryFolder } from "../testing/temporary-folder";

let postgres, server;

beforeAll(async () => {
  postgres = await startPostgres();
  server = await startTestServer({ databaseUrl: postgres.url });
});
afterAll(async () => {
  await server.close();
  await postgres.close();
});

const run = (...args) => command({ DATABASE_URL: postgres.url }, ...args);
const statusWithOldToken = async ({ accessToken }) => (await caller(server.url, accessToken)("GET", "/pets")).status;
const trail = async (...args) => (await run("audit", ...args)).output.split("\n").map((line) => JSON.parse(line));

async function exportOf({ email }) {
  const file = join(await temporaryFolder(), "person.json");
  expect(await run("users", "export", email, file)).toMatchObject({ ok: true });
  return readFile(file, "utf8");
}

describe("the commands for one person", () => {
  it("sign-out ends their tokens and sockets, and nobody else's", async () => {
    const [owner, other] = [await server.signIn(), await server.signIn()];
    const socket = await openSocket(server.socketUrl, owner.accessToken);
    await run("users", "sign-out", owner.email.toUpperCase());

    await socket.closed;
    expect([await statusWithOldToken(owner), await statusWithOldToken(other)]).toEqual([401, 200]);
    expect(await statusWithOldToken(await server.signIn(owner.email))).toBe(200);
  });

  it("block ends their call and keeps them out until unblock, with their data kept", async () => {
    const { owner, pastVet, consult } = await createHousehold(server);
    const id = await consult(pastVet);
    const signIn = () => server.call("POST", "/auth/verify", { email: owner.email, code: "000000" });
    await run("users", "block", owner.email);

    expect(await statusWithOldToken(owner)).toBe(401);
    expect((await signIn()).status).toBe(403);
    expect((await pastVet.call("GET", `/consultations/${id}`)).body.status).toBe("ended");

    await run("users", "unblock", owner.email);
    expect((await (await server.signIn(owner.email)).call("GET", "/pets")).body).toHaveLength(1);
  });

  it("erase needs --yes, and tells their devices", async () => {
    const owner = await server.signIn();
    expect(await run("users", "erase", owner.email)).toEqual({ ok: false, output: expect.stringContaining("--yes") });
    expect(await statusWithOldToken(owner)).toBe(200);

    await run("users", "erase", owner.email, "--yes");
    expect((await owner.call("GET", "/pets")).body.error).toBe("account-deleted");
    expect((await run("users", "erase", owner.email, "--yes")).output).toMatch(/^No account has the address/);
  });

  it("export holds all that an owner wrote, no credential, and nothing of another owner", async () => {
    const [{ owner, mark }, other] = [await createHousehold(server), await createHousehold(server)];
    const text = await exportOf(owner);

    expect(JSON.parse(text).users).toMatchObject([{ email: owner.email }]);
    expect(JSON.parse(text).messages).toContainEqual(
      expect.objectContaining({ jpeg: expect.stringMatching(/^\/9j\//) }),
    );
    for (const word of ["Name", "Plan", "Insulin", "Note", "Dose", "Reason", "Summary"]) {
      expect(text).toContain(`${word} ${mark}`);
    }
    expect(text).not.toMatch(new RegExp(`${other.mark}|push-|_hash`));
  });

  it("export holds what a carer asked and who invited them, and nothing that was then written for the owner", async () => {
    const [vet, owner] = [await onlineVet(server), await ownerWithPet(server)];
    const carer = await addCarer(server, owner);
    const request = { petId: owner.pet.id, mode: "voice", reason: "The carer's worry" };
    const path = `/consultations/${(await carer.call("POST", "/consultations", request)).body.id}`;
    await vet.call("POST", `${path}/accept`);
    await carer.remove();
    await vet.call("POST", `${path}/note`, { vetNote: "For the owner alone" });
    await owner.call("POST", "/carers", { email: carer.email });

    const text = await exportOf(carer);
    expect(text).not.toContain("For the owner alone");
    expect(JSON.parse(text).consultations).toMatchObject([{ reason: "The carer's worry" }]);
    expect(JSON.parse(text).carers).toHaveLength(2);
    expect(await exportOf(owner)).toContain("For the owner alone");
  });

  it("export holds a vet's licence and calls, and nothing of their owners or pets", async () => {
    const { pastVet, pastId, mark, owner, pet } = await createHousehold(server);
    const text = await exportOf(pastVet);

    expect(JSON.parse(text)).toMatchObject({
      vet_profiles: [{ licence_number: "T-1" }],
      consultations: [{ id: pastId }],
    });
    expect(text).not.toMatch(new RegExp([mark, owner.id, pet.id].join("|")));
  });
});

describe("the audit trail", () => {
  it("has each change to a vet, by command or in SQL, and keeps the licence when the vet goes", async () => {
    const add = (name, licence) =>
      run("vets", "add", "a@vets.example", "--name", name, "--licence", licence, "--region", "NZ");
    await add("Dr A", "1");
    await add("Dr A", "1");
    await add("Dr B", "2");
    await run("vets", "withdraw", "a@vets.example");
    await queryPostgres(postgres.url, "update vet_profiles set verified = true where licence_region = 'NZ'");
    await run("users", "erase", "a@vets.example", "--yes");

    const entries = (await trail()).filter(({ licence }) => licence?.startsWith("NZ"));
    expect(entries.map(({ action, licence, email }) => [action, licence, email])).toEqual([
      ["vet-added", "NZ 1", null],
      ["vet-renamed", "NZ 1", null],
      ["vet-licence-changed", "NZ 2", null],
      ["vet-withdrawn", "NZ 2", null],
      ["vet-verified", "NZ 2", null],
      ["erased", "NZ 2", null],
      ["vet-deleted", "NZ 2", null],
    ]);
  });

  it("has which vet read which pet, once for each consultation", async () => {
    const { owner, pastVet: vet, pet, consult } = await createHousehold(server);
    const stranger = await server.signInVet();
    const id = await consult(vet);
    for (const reader of [stranger, vet, vet]) await reader.call("GET", `/pets/${pet.id}/logs`);

    expect(await trail(owner.email)).toMatchObject([
      { action: "pet-read", email: vet.email, licence: "Test T-1", consultationId: id, petId: pet.id },
    ]);
  });
});

describe("a mistake", () => {
  it("of running a command in a folder without settings makes no database", async () => {
    const folder = await temporaryFolder();
    const add = ["vets", "add", "a@example.com", "--name", "Dr A", "--licence", "1", "--region", "UK"];
    expect(await command({ DATA_DIR: join(folder, ".data") }, ...add)).toEqual({
      ok: false,
      output: expect.stringContaining("DATABASE_URL is not set"),
    });
    expect(await readdir(folder)).toEqual([]);
  });

  it.each([
    [["backup"], /needs <file>/],
    [["users", "export", "a@example.com"], /needs <file>/],
    [["users", "block", "a@example.com", "--replace"], /no option --replace/],
    [["vets", "add", "a@example.com", "--name", "Dr", "A"], /Put quotes/],
    [["vets", "remove"], /no command "vets remove"/],
  ])("in %j is named", async (args, pattern) => {
    expect(await run(...args)).toEqual({ ok: false, output: expect.stringMatching(pattern) });
  });
});
