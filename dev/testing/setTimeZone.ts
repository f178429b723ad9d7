/** Sets an IANA time zone until the end of the current test. jestEnvironment.js provides it. */
export const {setTimeZone} = globalThis as unknown as {
  setTimeZone: (timeZone: string) => void;
};
