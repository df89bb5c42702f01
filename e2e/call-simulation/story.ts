import { isOpen } from "@senior-pet-care/core";
import { inArray } from "drizzle-orm";
import { isEngaged } from "../../client/src/calls/call-state";
import { findConsultations } from "../../server/src/calls/consultations";
import { consultations } from "../../server/src/db/schema/consultations";
import { createPeers } from "./modelled-peer";
import type { World } from "./network";
import { createPhone, type Phone } from "./phone";

const STORM_MS = 20_000;
/** Longer than any deadline that a storm can leave running. */
const SETTLING_MS = 120_000;

/** A user who is refused, or gets no answer, just sees a message. */
const tap = (action: Promise<void>) => void Promise.allSettled([action]);

/** One owner and one vet go through a storm. Gives what went wrong, with the events that led to it. */
export async function tellStory(world: World, number: number) {
  const { time, dice, cluster } = world;
  const [lines, faults] = [[] as string[], [] as string[]];
  const startMs = time.now();
  const note = (line: string) => void lines.push(`${((time.now() - startMs) / 1000).toFixed(2)} ${line}`);
  const fault = (line: string) => (note(`FAULT ${line}`), void faults.push(line));
  const story = { ids: new Set<string>(), note, fault, peers: createPeers(world) };
  const onServer = (work) => new Promise((resolve, reject) => time.after(0, () => work().then(resolve, reject)));
  const phoneOf = async (name: string, add) =>
    createPhone(world, story, name, await onServer(() => add(name)), { isIphone: dice.chance(0.2) });
  const owner = await phoneOf(`owner${number}`, cluster.addOwner);
  const vet = await phoneOf(`vet${number}`, cluster.addVet);
  const phones = [owner, vet];

  async function until(isDone: () => unknown, limitMs: number, eachTime?: () => void) {
    for (const endMs = time.now() + limitMs; !(await isDone()); await time.sleep(500)) {
      if (time.now() > endMs) return false;
      eachTime?.();
    }
    return true;
  }
  const ask = () => tap(owner.app.session.request({ petId: owner.user.petId, mode: "video", reason: "" }));
  function acceptIfOffered() {
    const entry = vet.app.lobby.store.getState().queue.find(({ id }) => story.ids.has(id));
    if (entry) tap(vet.app.session.accept(entry));
  }
  const rejoin = () => phones.forEach((phone) => tap(phone.app.session.join()));
  const areTalking = () =>
    phones.every(({ view }, index) => {
      const { call, link } = view;
      const knowsOther = link.other?.muted === phones[1 - index].view.choices.muted;
      return call.phase === "live" && call.consultation.status === "active" && link.health.kind === "up" && knowsOther;
    });
  const areOut = () => phones.every(({ view }) => ["idle", "over"].includes(view.call.phase));
  const records = () =>
    onServer(() => findConsultations(cluster.context.db, inArray(consultations.id, [...story.ids])));

  async function during(durationMs: number, begin: () => unknown, end: () => unknown) {
    begin();
    await time.sleep(durationMs);
    end();
  }
  const cut =
    (...parts: string[]) =>
    (phone: Phone, durationMs: number) =>
      during(
        durationMs,
        () => parts.forEach((part) => (phone.reach[part] = false)),
        () => parts.forEach((part) => (phone.reach[part] = true)),
      );
  const survivable = {
    "loses media": cut("media"),
    "loses signalling": cut("server"),
    "loses both": cut("media", "server"),
    "changes address": (phone: Phone) => phone.move(),
    "has its timers frozen": (phone: Phone, durationMs: number) => during(durationMs, phone.freeze, phone.thaw),
    "toggles mute": (phone: Phone) => phone.app.session.setMuted(!phone.view.choices.muted),
  };
  const anything = {
    ...survivable,
    "is killed": (phone: Phone, durationMs: number) => during(durationMs, phone.kill, phone.open),
    "hangs up": (phone: Phone) => phone.app.session.hangUp(),
    "asks again": ask,
    "looks away": ({ app }: Phone, durationMs: number) =>
      during(
        durationMs,
        () => app.session.setWatching(false),
        () => app.session.setWatching(true),
      ),
    "refuses the microphone": (phone: Phone, durationMs: number) =>
      during(
        durationMs,
        () => (phone.refusesMicrophone = true),
        () => (phone.refusesMicrophone = false),
      ),
  };

  async function mishap(kinds: object, withinMs: number, longestMs: number) {
    await time.sleep(dice.between(0, dice.pick([2000, withinMs])));
    const [phone, [what, happen], durationMs] = [
      dice.pick(phones),
      dice.pick(Object.entries(kinds)),
      dice.between(300, longestMs),
    ];
    note(`${phone.name} ${what} (${durationMs} ms)`);
    await happen(phone, durationMs);
  }
  const storm = (kinds: object, withinMs: number, longestMs: number) =>
    Promise.all(Array.from({ length: dice.between(1, 4) }, () => mishap(kinds, withinMs, longestMs)));

  async function connect(what: string) {
    const step = () => (ask(), acceptIfOffered(), rejoin());
    if (!(await until(areTalking, SETTLING_MS, step))) fault(what);
  }

  vet.app.lobby.setAvailable(true);
  await until(() => vet.app.lobby.store.getState().connected, 10_000);
  const isMild = dice.chance(0.25);
  if (isMild) {
    await connect("the first call never connected");
    await storm(survivable, 5000, 8000);
    if (!(await until(areTalking, 30_000))) fault("a short outage ended the call");
  } else {
    const trouble = dice.pick([0, 0.1, 0.3]);
    const rejoins = dice.chance(0.7);
    for (const { reach } of phones) reach.trouble = trouble;
    note(`trouble ${trouble}, rejoins ${rejoins}`);
    let raging = true;
    ask();
    const acting = until(
      () => !raging,
      Infinity,
      () => (acceptIfOffered(), rejoins && dice.chance(0.3) && rejoin()),
    );
    await storm(anything, STORM_MS, dice.pick([5000, 20_000, 70_000]));
    raging = false;
    await acting;
    for (const { reach } of phones) reach.trouble = 0;
    note("calm");
    const isWaiting = () => owner.view.call.consultation?.status === "requested" && !isEngaged(vet.view.call);
    const step = () => rejoins && rejoin();
    if (!(await until(async () => (areTalking() || areOut() || isWaiting()) && (await agree()), SETTLING_MS, step))) {
      fault("the two sides and the server never came to agree");
    }
  }

  async function agree() {
    const stored = await records();
    const matches = ({ view: { call } }: Phone) =>
      !call.consultation ||
      stored.some(({ id, status }) => id === call.consultation.id && status === call.consultation.status);
    const isKnown = ({ id, status, vetId }) =>
      !isOpen(status) || (vetId ? phones : [owner]).every(({ view }) => view.call.consultation?.id === id);
    return phones.every(matches) && stored.every(isKnown);
  }

  const stored = await records();
  const outcome = stored[0]?.status ?? "never asked";
  const mayBeDirect = !cluster.relayOnly && stored.some(({ vetId }) => vetId);
  if (!mayBeDirect && phones.some(({ heard }) => heard !== "")) fault("one side learnt the other's address");
  note("the next call");
  if (!areTalking()) await connect("the owner could not call this vet again");
  dice.pick(phones).app.session.hangUp();
  if (!(await until(async () => areOut() && (await agree()), 60_000)))
    fault("hanging up did not end the call for everyone");
  await time.sleep(1000);
  for (const phone of phones) {
    const { microphones, peers } = phone.app;
    if (microphones.size + peers.size > 0) fault(`${phone.name} left a microphone or a connection open`);
    phone.app.socket.stop();
    phone.app.session.stop();
  }
  return { outcome, failure: faults.length > 0 ? `Story ${number}:\n${lines.join("\n")}` : null };
}
