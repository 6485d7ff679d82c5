import { createBoundedLogger, MAX_LOG_LENGTH } from "@/adapters/bounded-logger";

const getCurrentTime = () => new Date(0);

test("the log drops its oldest entries at the length limit", () => {
  const logger = createBoundedLogger({ getCurrentTime });
  for (let index = 0; index < 5000; index += 1) {
    logger.logInfo(`entry ${index}`);
  }
  expect(logger.readLog().length).toBeLessThanOrEqual(MAX_LOG_LENGTH);
  expect(logger.readLog()).toMatch(/^1970-.*entry 4999\n$/s);
});

test("an entry remains readable if the log file cannot be written", () => {
  const logger = createBoundedLogger({
    getCurrentTime,
    persistText: () => {
      throw new Error("disk is full");
    },
  });
  logger.logInfo("saved");
  expect(logger.readLog()).toBe("1970-01-01T00:00:00.000Z INFO saved\n");
});
