// Adds to app.json the two things that differ from build to build.
module.exports = ({ config }) => ({
  ...config,
  extra: { apiUrl: process.env.API_URL },
  experiments: process.env.PREVIEW ? { baseUrl: "/app" } : {},
});
