/** Defined by `phoneEnvironment.js` under the phone presets only. */
// eslint-disable-next-line no-var -- only `var` declares a property of globalThis
declare var nodeHost:
  { fetch: typeof fetch; require: NodeJS.Require; environment: NodeJS.ProcessEnv } | undefined;
