import { fail, PROGRESS, run } from "./run.js";
import { whenStale } from "./stamp.js";

/** Everything that runs before this has finished may import only Node's own modules. */
export async function installPackages() {
  const [major, minor] = process.versions.node.split(".").map(Number);
  if (major < 20 || (major === 20 && minor < 19)) fail(`This needs Node 20.19 or later, and found ${process.version}.`);

  await whenStale("node_modules/.installed", ["package-lock.json"], () => {
    console.error("Installing packages…");
    // The npm command that led here hands its own flags down, such as --global or --omit=dev.
    const args = [
      "install",
      "--global=false",
      "--no-save",
      "--include=dev",
      "--no-audit",
      "--no-fund",
      "--loglevel=error",
    ];
    if (!run("npm", args, { stdio: PROGRESS })) fail("npm could not install the packages.");
  });
}
