// Hermes has no global `crypto`.
export { randomUUID as newId } from 'expo-crypto';
