import vm from 'node:vm';

type Callable = (...args: unknown[]) => unknown;

/** What the worklets Babel plugin attaches to a function. */
interface Worklet {
  name: string;
  __closure?: unknown[];
  __initData?: { code: string };
}

/**
 * Stands in for a native worklet runtime: it rebuilds each worklet from its
 * source and captured values, in a context that cannot reach any module.
 */
class IsolatedRuntime {
  private readonly context = vm.createContext();
  private readonly functions = new Map<Worklet, Callable>();

  constructor() {
    // A lexical binding bypasses the context's slow global lookup.
    vm.runInContext('const Math = globalThis.Math', this.context);
  }

  rebuildWorklet(worklet: Worklet): Callable {
    const rebuilt = this.functions.get(worklet) ?? this.compileWorklet(worklet);
    this.functions.set(worklet, rebuilt);
    return rebuilt;
  }

  private compileWorklet({ name, __closure, __initData }: Worklet): Callable {
    if (!__initData) {
      throw new Error(`A worklet captures "${name}", which is not a worklet`);
    }
    const receiver = { __closure: this.copyValue(__closure) };
    const rebuilt = vm
      .runInContext(__initData.code, this.context)
      .bind(receiver);
    // A recursive worklet calls itself through `this._recur`.
    Object.assign(receiver, { _recur: rebuilt });
    return rebuilt;
  }

  private copyValue(value: unknown): unknown {
    if (typeof value === 'function') {
      return this.rebuildWorklet(value);
    }
    if (Array.isArray(value)) {
      return value.map(element => this.copyValue(element));
    }
    if (value?.constructor === Object) {
      return Object.fromEntries(
        Object.entries(value).map(([key, field]) => [
          key,
          this.copyValue(field),
        ]),
      );
    }
    return structuredClone(value);
  }
}

export function createWorkletRuntime(config: { initializer: Worklet }) {
  const runtime = new IsolatedRuntime();
  runtime.rebuildWorklet(config.initializer)();
  return runtime;
}

export async function runOnRuntimeAsync(
  runtime: IsolatedRuntime,
  worklet: Worklet,
  ...args: unknown[]
) {
  const result = runtime.rebuildWorklet(worklet)(...structuredClone(args));
  return structuredClone(result);
}
