// Sets up and runs every test, then sums the three runners' results in one line.
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { basename } from "node:path";
import { installPackages } from "./lib/install.js";
import { providePrograms } from "./lib/programs.js";
import { fail, inRoot, runTool } from "./lib/run.js";

const REPORT = inRoot("node_modules/.cache/test-report.json");

const jestCounts = (report) => ({ passed: report.numPassedTests, failed: report.numFailedTests });
const playwrightCounts = ({ stats }) => ({ passed: stats.expected, failed: stats.unexpected + stats.flaky });

/** A runner that fails outside any test, or writes no report, counts as one failure. */
function runSuite(tool, args, options, countsOf) {
  rmSync(REPORT, { force: true });
  const succeeded = runTool(tool, args, options);
  if (!existsSync(REPORT)) return { passed: 0, failed: 1 };
  const { passed, failed } = countsOf(JSON.parse(readFileSync(REPORT, "utf8")));
  return { passed, failed: succeeded ? failed : Math.max(failed, 1) };
}

await installPackages();
mkdirSync(inRoot("node_modules/.cache"), { recursive: true });

const missing = providePrograms();
if (missing.length > 0 && process.env.CI === "true") {
  fail(`CI leaves no test out. It needs: ${missing.map(({ name }) => name).join(", ")}`);
}

const testFiles = ["core/src", "client/src", "server/src", "e2e"]
  .flatMap((folder) => readdirSync(inRoot(folder), { recursive: true }).map((file) => `${folder}/${file}`))
  .filter((file) => /\.(test|spec)\.ts$/.test(file));
const needs = (file) => missing.filter(({ files }) => files.test(file)).map(({ name }) => name);
const leftOut = testFiles.filter((file) => needs(file).length > 0);
const specs = testFiles.filter((file) => file.endsWith(".spec.ts") && !leftOut.includes(file));

const excluded = leftOut.map((file) => `--exclude=${file}`);
const reporters = ["--reporter=default", "--reporter=json", `--outputFile.json=${REPORT}`];
const results = [
  runSuite("vitest", ["run", ...excluded, ...reporters], {}, jestCounts),
  runSuite("jest", ["--json", `--outputFile=${REPORT}`], { cwd: inRoot("client") }, jestCounts),
];
if (specs.length > 0) {
  const args = ["test", "--reporter=list,json", ...specs.map((file) => `/${basename(file)}`)];
  const options = { cwd: inRoot("e2e"), env: { PLAYWRIGHT_JSON_OUTPUT_FILE: REPORT } };
  results.push(runSuite("playwright", args, options, playwrightCounts));
}

const total = (kind) => results.reduce((sum, result) => sum + result[kind], 0);
console.log();
for (const file of leftOut) console.log(`Left out ${file}: it needs ${needs(file).join(" and ")}`);
console.log(`${total("passed")} passed, ${total("failed")} failed`);
process.exitCode = total("failed") > 0 ? 1 : 0;
