import { config } from "zod";

// The page's content security policy forbids eval, and a browser reports even zod's test for it.
config({ jitless: true });
