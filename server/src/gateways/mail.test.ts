import { expect, it, onTestFinished, vi } from "vitest";
import { loadConfig } from "../config";
import { createCertificate, startSmtp } from "../testing";
import { createMailer } from "./mail";

it("a local server that others can reach prints each code", async () => {
  const print = vi.spyOn(console, "log").mockImplementation(() => undefined);
  onTestFinished(() => print.mockRestore());
  await createMailer(loadConfig({ HOST: "0.0.0.0" })).sendCode("me@example.com", "123456", 10);
  expect(print.mock.calls).toEqual([["Sign-in code for me@example.com: 123456"]]);
});

it("no code goes to a mail server whose certificate is not trusted", async () => {
  const certificate = await createCertificate();
  const smtp = await startSmtp(certificate);
  onTestFinished(() => Promise.all([smtp.close(), certificate.close()]));
  const mailer = createMailer(loadConfig({ HOST: "0.0.0.0", ...smtp.env }));

  await expect(mailer.sendCode("me@example.com", "123456", 10)).rejects.toThrow(/self-signed/);
  expect(smtp.mail).toEqual([]);
});
