import { z } from "zod";

// Otherwise zod tries eval as each schema is made, and the content security policy reports it.
z.config({ jitless: true });
