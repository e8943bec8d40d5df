import { getRandomBytes } from "expo-crypto";

/** 128 random bits. Not `randomUUID`, which a browser withholds from a preview on plain HTTP. */
export const randomId = () =>
  Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, "0")).join("");
