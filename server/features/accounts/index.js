export { hashPassword, passwordMatches, tidyEmail } from "./credentials.js";
export { setPassword } from "./passwords.js";
export { emailSchema, passwordSchema } from "./schemas.js";
export { acceptSession, signOut, startSession } from "./sessions.js";
export { deleteUser, ensureUser, findUserByEmail, getUser } from "./users.js";
