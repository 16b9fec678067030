/** On unless a test says otherwise, so that nothing moves by itself while a test looks at it. */
export const fakeScreenReader = ({ on = true } = {}) => ({
  isOn: async () => on,
  moveTo: jest.fn(),
});
