/** The login of every local server. Its non-ASCII and reserved characters test the encodings. */
export const TEST_ACCOUNT = { username: "prüfer@farm.test", password: "Äpfel:€ 100%" } as const;
