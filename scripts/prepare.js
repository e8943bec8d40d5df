// npm runs this after every install in the checkout, and again when it makes a package of it, for
// `npm pack` or from a git URL.
const { env } = process;

// npm would report success and leave a link to its temporary clone, which it then deletes.
const isGlobalFromGit = env._PACOTE_NO_PREPARE_ && env.npm_config_global === "true";
if (isGlobalFromGit && env.npm_config_install_links !== "true") {
  console.error("npm needs --install-links to install globally from a git URL. Run it with that.");
  process.exit(1);
}

// Only a package needs the preview, and only then is this set.
if (env.npm_package_resolved) await import("./build.js");
