export function fakeSocialSignIn() {
  return {
    supports: jest.fn(() => true),
    prompt: jest.fn(async () => ({ idToken: "id-token" })),
  };
}
