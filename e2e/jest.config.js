const { phoneProjects } = require("@outlend/client/test/support/phoneProjects");

module.exports = {
  projects: phoneProjects(`${__dirname}/acceptance`),
  testTimeout: 180_000,
  workerIdleMemoryLimit: "1500MB",
};
