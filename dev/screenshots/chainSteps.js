/** Combines steps, each a function of the scene tools, into one. */
export const chainSteps =
  (...steps) =>
  async tools => {
    for (const step of steps) {
      await step(tools);
    }
  };
