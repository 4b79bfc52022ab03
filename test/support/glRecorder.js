// Runs in the page before the app. Records every WebGL call and counts React's commits.
window.glCalls = [];
window.reactCommitCount = 0;

const { prototype } = WebGL2RenderingContext;
const uniformNames = new WeakMap();

function describeArgument(argument) {
  if (argument instanceof WebGLUniformLocation) return uniformNames.get(argument);
  if (argument instanceof Float32Array && argument.length === 16) return [...argument];
  return typeof argument === 'number' ? argument : null;
}

for (const [name, { value: method }] of Object.entries(
  Object.getOwnPropertyDescriptors(prototype),
)) {
  if (typeof method !== 'function' || name === 'constructor') continue;
  prototype[name] = function recordCall(...args) {
    window.glCalls.push({ name, args: args.map(describeArgument) });
    const result = method.apply(this, args);
    if (name === 'getUniformLocation' && result) uniformNames.set(result, args[1]);
    return result;
  };
}

window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
  supportsFiber: true,
  renderers: new Map(),
  inject: () => 1,
  onCommitFiberRoot: () => window.reactCommitCount++,
};
