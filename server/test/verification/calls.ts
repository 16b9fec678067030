import { aJpeg } from "../builders/photos";

export async function submit(server, student, selfie) {
  const photo = await aJpeg();
  return server
    .as(student)
    .post("/verifications")
    .attach("selfie", selfie ?? photo, "selfie.jpg")
    .attach("idPhoto", photo, "id.jpg");
}

export async function statusOf(server, student) {
  return (await server.as(student).get("/me/verification").expect(200)).body;
}
