// The server's set-up gives these tests their throwaway databases.
module.exports = {
  ...require("@outlend/server/jest.config"),
  rootDir: "../server",
  roots: [`${__dirname}/test`],
};
