// An ESLint rule that lets each source folder import only the folders listed for it. docs/architecture.md says why.
import { dirname, join, relative, sep } from "node:path";
import { inRoot } from "./run.js";

const FEATURES = ["account", "calls", "reminders", "sync"];
const FOUNDATIONS = ["api", "store", "platform", "lib"];

/** Files directly in `src` are shared or are the wiring, and have no direction. */
const MAY_IMPORT = {
  core: {
    time: [],
    schemas: ["time"],
    calls: ["schemas", "time"],
    reminders: ["schemas", "time"],
    records: ["reminders", "schemas", "time"],
    sync: ["records", "reminders", "schemas", "time"],
    trends: ["records", "reminders", "schemas", "time"],
  },
  client: {
    lib: [],
    platform: ["lib"],
    ui: ["platform", "lib"],
    api: ["platform", "lib"],
    store: ["platform", "lib"],
    account: FOUNDATIONS,
    sync: FOUNDATIONS,
    reminders: ["account", "sync", "store", "platform", "lib"],
    calls: ["account", "sync", ...FOUNDATIONS],
    screens: ["ui", ...FEATURES, ...FOUNDATIONS],
    navigation: ["ui", ...FEATURES, ...FOUNDATIONS],
    startup: ["ui", ...FEATURES, ...FOUNDATIONS],
    app: ["screens", "navigation", "startup", "ui", ...FEATURES, ...FOUNDATIONS],
  },
  server: {
    db: [],
    gateways: [],
    account: ["db", "gateways"],
    audit: ["db"],
    records: ["account", "db"],
    calls: ["audit", "records", "account", "db", "gateways"],
    carers: ["calls", "records", "account", "db", "gateways"],
    erasure: ["carers", "calls", "account", "db"],
    http: ["erasure", "carers", "calls", "records", "account", "db"],
    socket: ["http", "carers", "calls", "records", "account", "db"],
    revocations: ["erasure", "carers", "records", "account", "db"],
    metrics: ["http", "calls", "gateways"],
    commands: ["revocations", "erasure", "audit", "calls", "records", "account", "db", "gateways"],
  },
};

function placeOf(path) {
  const [workspace, , folder, ...rest] = relative(inRoot("."), path).split(sep);
  return { workspace, folder, isInFolder: rest.length > 0 || Object.hasOwn(MAY_IMPORT[workspace] ?? {}, folder) };
}

function problemWith(file, specifier) {
  const isAlias = specifier.startsWith("@/");
  if (!isAlias && !specifier.startsWith(".")) return null;
  const from = placeOf(file);
  const to = placeOf(isAlias ? inRoot(`client/src/${specifier.slice(2)}`) : join(dirname(file), specifier));
  if (to.workspace !== from.workspace) return "Import another package by its name.";
  if (!from.isInFolder || !to.isInFolder || to.folder === from.folder) return null;
  if (MAY_IMPORT[from.workspace][from.folder]?.includes(to.folder)) return null;
  return `${from.folder}/ may not import ${to.folder}/. The directions are in scripts/lib/import-directions.js.`;
}

export const importDirections = {
  meta: { type: "problem", schema: [] },
  create: (context) => ({
    "ImportDeclaration, ExportNamedDeclaration[source], ExportAllDeclaration"({ source }) {
      const message = problemWith(context.filename, source.value);
      if (message) context.report({ node: source, message });
    },
  }),
};
