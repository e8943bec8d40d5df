// npm runs this after every install in the checkout, and again when it makes a package of it, for
// `npm pack` or from a git URL. Only a package needs the preview, and only then is this set.
if (process.env.npm_package_resolved) await import("./build.js");
