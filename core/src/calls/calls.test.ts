import { describe, expect, test } from "vitest";
import {
  CONNECTING,
  CONSULTATION_STATUSES,
  GOOD_RECEPTION,
  hasLinkFailed,
  isEarlierStatus,
  type LinkFacts,
  type LinkHealth,
  nextLinkHealth,
  nextReception,
  nextStatus,
  nextVideoPause,
  repairFor,
  type Transition,
  TRANSITIONS,
  VIDEO_RUNNING,
} from ".";

describe("the transition table", () => {
  const moves = CONSULTATION_STATUSES.flatMap((from) =>
    (Object.keys(TRANSITIONS) as Transition[])
      .map((by) => ({ from, by, to: nextStatus(from, by) }))
      .filter(({ to }) => to),
  );

  test("holds these moves and no others", () => {
    expect(moves.map(({ from, by, to }) => `${from} ${by} ${to}`)).toEqual([
      "requested accept accepted",
      "requested cancel cancelled",
      "requested expire expired",
      "requested noRoomToken failed",
      "accepted bothJoined active",
      "accepted end ended",
      "accepted drop ended",
      "accepted fail failed",
      "accepted handBack ended",
      "accepted withdrawVet failed",
      "accepted noRoomToken failed",
      "active end ended",
      "active drop ended",
      "active fail failed",
      "active handBack ended",
      "active withdrawVet failed",
      "active noRoomToken failed",
    ]);
  });

  test("only moves forward, so late news can be told from new", () => {
    for (const { from, to } of moves)
      expect([isEarlierStatus(from, to), isEarlierStatus(to, from)]).toEqual([true, false]);
  });
});

describe("a link that loses its media", () => {
  /** Steps second by second from a healthy call, and says how and when it gave up. */
  function run(factsAt: (ms: number) => Partial<LinkFacts>, health: LinkHealth = { kind: "up" }) {
    for (let nowMs = 0; nowMs <= 200_000; nowMs += 1000) {
      health = nextLinkHealth(health, {
        nowMs,
        receiving: false,
        started: true,
        serverHeardAtMs: 0,
        otherHeardAtMs: 0,
        messagedAtMs: -Infinity,
        ...factsAt(nowMs),
      });
      if (hasLinkFailed(health, nowMs)) return `${health.kind} at ${nowMs / 1000}`;
    }
    return health.kind;
  }

  test("fails after 30 s when our own connection is gone", () => expect(run(() => ({}))).toBe("reconnecting at 30"));

  test("fails after 30 s when both sides reach the server", () =>
    expect(run((ms) => ({ serverHeardAtMs: ms, otherHeardAtMs: ms }))).toBe("reconnecting at 30"));

  test("stays open while the two are writing, and for two minutes after", () =>
    expect(run((ms) => ({ serverHeardAtMs: ms, otherHeardAtMs: ms, messagedAtMs: Math.min(ms, 40_000) }))).toBe(
      "reconnecting at 189",
    ));

  test("leaves the server its 60 s when only the other side is gone", () =>
    expect(run((ms) => ({ serverHeardAtMs: ms }))).toBe("alone at 90"));

  test("gives a side that comes back after 45 s time to connect", () =>
    expect(run((ms) => ({ serverHeardAtMs: ms, otherHeardAtMs: ms >= 45_000 ? ms : 0, receiving: ms >= 50_000 }))).toBe(
      "up",
    ));

  test("never fails while media flows, whatever happens to the server", () =>
    expect(run(() => ({ receiving: true }))).toBe("up"));

  test("does not hurry a first connection while the other side has yet to join", () =>
    expect(run((ms) => ({ started: false, serverHeardAtMs: ms }), CONNECTING)).toBe("connecting"));

  test("restarts ICE before it rebuilds", () =>
    expect([0, 1, 2, 3].map((attempt) => repairFor(attempt).step)).toEqual([
      "restart-ice",
      "restart-ice",
      "rebuild",
      "rebuild",
    ]));
});

describe("a weak link", () => {
  function verdicts(lostPerSecond: number[], packetsPerSecond = 50) {
    const counts = { received: 0, lost: 0 };
    let reception = nextReception(GOOD_RECEPTION, counts, 0);
    return lostPerSecond.map((lost, second) => {
      Object.assign(counts, {
        received: counts.received + Math.max(0, packetsPerSecond - lost),
        lost: counts.lost + lost,
      });
      return (reception = nextReception(reception, counts, (second + 1) * 1000)).poor;
    });
  }

  test("takes two bad seconds to declare, and two good ones to clear", () =>
    expect(verdicts([2, 15, 15, 15, 0, 0])).toEqual([false, false, true, true, true, false]));

  test("is not declared for one packet in eight, which redundant sound hides", () =>
    expect(verdicts([3, 3, 3, 8, 8, 0, 0], 25)).toEqual([false, false, false, false, true, true, false]));

  test("is not declared for one outage", () => expect(verdicts([0, 250, 0, 0])).toEqual([false, false, false, false]));

  test("brings the picture back by itself, and more slowly after a relapse", () => {
    let pause = VIDEO_RUNNING;
    const steps: [boolean, number][] = [
      [true, 0],
      [false, 2999],
      [false, 3000],
      [true, 5000],
      [false, 10_999],
      [false, 11_000],
    ];
    expect(steps.map(([poor, atMs]) => (pause = nextVideoPause(pause, poor, atMs)).paused)).toEqual([
      true,
      true,
      false,
      true,
      true,
      false,
    ]);
  });
});
