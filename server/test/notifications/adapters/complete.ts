export default async () => ({ send: async () => "sent" });
