import fc from 'fast-check';

const selectorArbitrary = fc.nat(20);
const latencyArbitrary = fc.constantFrom(0, 0, 10, 100, 3_000);

/** A number keeps one of the document's pages, and `new` captures a page. */
const pageChoicesArbitrary = fc.array(fc.oneof(fc.constant('new' as const), fc.nat(3)), {
  minLength: 1,
  maxLength: 4,
});

function createStepArbitrary<Kind extends string, Fields>(
  kind: Kind,
  weight: number,
  fields: { [Name in keyof Fields]: fc.Arbitrary<Fields[Name]> },
) {
  return { weight, arbitrary: fc.record(fields).map((values) => ({ kind, ...values })) };
}

/** `selector` picks one of the documents that exist when the step runs. */
const stepArbitrary = fc.oneof(
  createStepArbitrary('add', 3, { pageChoices: pageChoicesArbitrary }),
  createStepArbitrary('edit', 4, {
    selector: selectorArbitrary,
    pageChoices: pageChoicesArbitrary,
  }),
  createStepArbitrary('openEditForm', 2, { selector: selectorArbitrary }),
  createStepArbitrary('renew', 4, {
    selector: selectorArbitrary,
    pageChoices: pageChoicesArbitrary,
  }),
  createStepArbitrary('delete', 2, {
    selector: selectorArbitrary,
    scope: fc.constantFrom('version' as const, 'all' as const),
  }),
  createStepArbitrary('wait', 6, { durationMs: fc.constantFrom(0, 10, 100, 3_000, 30_000) }),
  createStepArbitrary('setConnected', 2, { isConnected: fc.boolean() }),
  createStepArbitrary('setStorageFull', 1, { isFull: fc.constantFrom(true, false, false) }),
  createStepArbitrary('foreground', 1, {}),
  createStepArbitrary('expireUploads', 1, {}),
  createStepArbitrary('expireSession', 1, {}),
  createStepArbitrary('signOutAndIn', 1, {}),
  createStepArbitrary('crash', 2, { remainingWriteCount: fc.nat(6) }),
);

const requestPlanArbitrary = fc.record({
  outcome: fc.oneof(
    { weight: 3, arbitrary: fc.constant('delivered' as const) },
    {
      weight: 2,
      arbitrary: fc.constantFrom(
        ...([
          'response_lost',
          'response_lost',
          'network_unavailable',
          'internal_error',
          'unauthorized',
        ] as const),
      ),
    },
  ),
  requestLatencyMs: latencyArbitrary,
  responseLatencyMs: latencyArbitrary,
});

/** Each request takes the next of `requestPlans`. Once they run out, the network is reliable. */
export const scheduleArbitrary = fc.record({
  steps: fc.array(stepArbitrary, { minLength: 1, maxLength: 40, size: 'max' }),
  requestPlans: fc.array(requestPlanArbitrary, { maxLength: 80, size: 'max' }),
});

type ValueOf<T> = T extends fc.Arbitrary<infer Value> ? Value : never;
export type Step = ValueOf<typeof stepArbitrary>;
export type RequestPlan = ValueOf<typeof requestPlanArbitrary>;
export type PageChoices = ValueOf<typeof pageChoicesArbitrary>;
