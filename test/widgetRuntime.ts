import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createContext, runInContext } from 'node:vm';
import { build, transform } from 'esbuild';
import type { Plugin } from 'esbuild';

export type LayoutNode = {
  type: string;
  props: Record<string, unknown> & {
    children?: unknown;
    modifiers?: ({ $type: string } & Record<string, unknown>)[];
  };
};

const BUNDLE_DIRECTORY = path.resolve(
  __dirname,
  '../node_modules/expo-widgets/bundle',
);

const STUB_FILES = new Map([
  ['expo', 'expo-stub.ts'],
  ['expo-modules-core', 'expo-modules-core-stub.ts'],
  ['react', 'react-stub.ts'],
  ['react/jsx-runtime', 'jsx-runtime-stub.ts'],
  ['react-native', 'react-native-stub.ts'],
]);

/** Makes the substitutions of expo-widgets/metro.config.js. Other React Native modules are empty. */
const stubPlugin: Plugin = {
  name: 'widgetStubs',
  setup: ({ onResolve, onLoad }) => {
    onResolve({ filter: /^(expo|react)/ }, ({ path: name }) => {
      const file = STUB_FILES.get(name);
      return file
        ? { path: path.join(BUNDLE_DIRECTORY, file) }
        : { external: true };
    });
    // As CommonJS, a name that a stub lacks is undefined, as it is in Metro.
    onLoad({ filter: /-stub\.ts$/ }, async ({ path: file }) => {
      const source = readFileSync(file, 'utf8');
      const { code } = await transform(source, { loader: 'ts', format: 'cjs' });
      return { contents: code };
    });
  },
};

/** Bundles the JavaScript that expo-widgets runs inside a widget. */
async function bundleRuntime(platform: 'ios' | 'android'): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [path.join(BUNDLE_DIRECTORY, 'index.ts')],
    bundle: true,
    write: false,
    logLevel: 'error',
    jsx: 'automatic',
    loader: { '.js': 'jsx', '.xml': 'empty' },
    define: { __DEV__: 'false' },
    resolveExtensions: [`.${platform}.ts`, `.${platform}.js`, '.ts', '.js'],
    plugins: [stubPlugin],
  });
  return outputFiles.map(({ text }) => text).join('');
}

/**
 * Returns a function that evaluates a layout as the device does: from the string
 * that Babel made of it, in an empty context, with props that went through JSON.
 */
export async function createWidgetRuntime(platform: 'ios' | 'android') {
  const context = createContext({ require: () => ({}) });
  runInContext(await bundleRuntime(platform), context);
  return <Props, Result = LayoutNode>(
    layout: (props: Props, environment: never) => unknown,
    props: Props,
    environment: object = {},
  ): Result => {
    if (typeof layout !== 'string') {
      throw new Error(`layout ${layout.name} lacks the 'widget' directive`);
    }
    const json = runInContext(
      `globalThis.__expoWidgetLayout = (${layout});
       JSON.stringify(__expoWidgetRender(${JSON.stringify(props)}, ${JSON.stringify(environment)}))`,
      context,
    ) as string;
    return JSON.parse(json) as Result;
  };
}

export type EvaluateLayout = Awaited<ReturnType<typeof createWidgetRuntime>>;

export function listChildren({ props }: LayoutNode): LayoutNode[] {
  return [props.children]
    .flat(Infinity)
    .filter(
      (child): child is LayoutNode => !!child && typeof child === 'object',
    );
}

/** `node` and its descendants, in drawing order. */
export function listNodes(node: LayoutNode): LayoutNode[] {
  return [node, ...listChildren(node).flatMap(listNodes)];
}

/** The URLs that a tap can open. */
export function listUrls(root: LayoutNode): unknown[] {
  return listNodes(root)
    .flatMap(({ props }) => [
      props.destination,
      ...(props.modifiers ?? []).map(({ url }) => url),
    ])
    .filter(Boolean);
}

function formatSeconds(durationMs: number): string {
  const seconds = Math.floor(durationMs / 1000);
  const padDigits = (value: number) => String(value % 60).padStart(2, '0');
  return `${Math.floor(seconds / 3600)}:${padDigits(Math.floor(seconds / 60))}:${padDigits(seconds)}`;
}

/** What a text node reads at `nowMs`. A system timer reads as `h:mm:ss`. */
function readText({ props }: LayoutNode, nowMs: number): string | undefined {
  const { text, date, countsDown, timerInterval } = props as {
    text?: string;
    date?: number;
    countsDown?: boolean;
    timerInterval?: { lower: number; upper: number };
  };
  if (timerInterval) {
    const { lower, upper } = timerInterval;
    const timeMs = Math.min(Math.max(nowMs, lower), upper);
    return formatSeconds(countsDown ? upper - timeMs : timeMs - lower);
  }
  return date ? formatSeconds(nowMs - date) : text;
}

/** The texts that `root` shows at `nowMs`, less the chart's one-letter labels. */
export function listTexts(root: LayoutNode, nowMs: number): string[] {
  return listNodes(root)
    .filter(({ type }) => type === 'TextView')
    .flatMap(node => readText(node, nowMs) ?? [])
    .filter(text => text.length > 1);
}
