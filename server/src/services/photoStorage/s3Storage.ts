import type { Client } from "minio";
import http, { type IncomingMessage, type RequestOptions } from "node:http";
import https from "node:https";
import { buffer } from "node:stream/consumers";
import { z } from "zod";
import type { PhotoStorage } from "./photoStorage";

export const s3SettingsSchema = z.object({
  S3_ENDPOINT: z.url({
    protocol: /^https?$/,
    error: "Give the store's address, such as https://s3.example.com.",
  }),
  S3_BUCKET: z.string("Give the name of a private bucket."),
  S3_ACCESS_KEY: z.string("Give the store's access key."),
  S3_SECRET_KEY: z.string("Give the store's secret key."),
  S3_REGION: z.string().default("us-east-1"),
  S3_TIMEOUT_MS: z.coerce.number().int().min(1).default(5000),
});
type S3Settings = z.output<typeof s3SettingsSchema>;

async function createClient(settings: S3Settings): Promise<Client> {
  // Loaded only now, so that a server with a photo folder is spared its memory.
  const { Client } = await import("minio");
  const { protocol, hostname, port } = new URL(settings.S3_ENDPOINT);
  const useSSL = protocol === "https:";
  // The client has no time limit of its own.
  const request = (options: RequestOptions, onAnswer: (answer: IncomingMessage) => void) =>
    (useSSL ? https : http).request(
      { ...options, signal: AbortSignal.timeout(settings.S3_TIMEOUT_MS) },
      onAnswer,
    );
  return new Client({
    endPoint: hostname,
    port: port ? Number(port) : undefined,
    useSSL,
    region: settings.S3_REGION,
    accessKey: settings.S3_ACCESS_KEY,
    secretKey: settings.S3_SECRET_KEY,
    // A second try could outlast the app's patience. The phone and the jobs try again themselves.
    retryOptions: { disableRetry: true },
    transport: { request: request as typeof http.request },
  });
}

/** Checks that the bucket is there and the keys open it, so that a mistake shows at start. */
export async function openS3Storage(settings: S3Settings): Promise<PhotoStorage> {
  const { S3_BUCKET: bucket, S3_ENDPOINT: endpoint } = settings;
  const client = await createClient(settings);
  const problem = await client.bucketExists(bucket).then(
    (exists) => (exists ? null : "it doesn't exist"),
    (error: NodeJS.ErrnoException) => error.message || error.code || error.name,
  );
  if (problem) throw new Error(`Can't use the bucket ${bucket} at ${endpoint}: ${problem}`);

  return {
    async write(name, bytes) {
      await client.putObject(bucket, name, bytes);
    },
    read: async (name) => buffer(await client.getObject(bucket, name)),
    erase: (name) => client.removeObject(bucket, name),
  };
}
