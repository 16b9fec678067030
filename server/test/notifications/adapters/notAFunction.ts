export default { send: async () => "sent" };
