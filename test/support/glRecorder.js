// Runs in the page before the app. Records every WebGL call and counts React's commits.
const IDLE_FRAME_COUNT = 10;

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

/** Waits until rendering stops, and returns the GL calls since it was last called. */
window.takeGlCalls = async () => {
  let callCount;
  do {
    callCount = window.glCalls.length;
    for (let index = 0; index < IDLE_FRAME_COUNT; index++) await new Promise(requestAnimationFrame);
  } while (callCount !== window.glCalls.length);
  return window.glCalls.splice(0);
};

/** The width of a rendered image, and the fractions of its pixels that are wood and grass. */
window.measureImage = async (url) => {
  const image = await createImageBitmap(await (await fetch(url)).blob());
  const { width, height } = image;
  const context = new OffscreenCanvas(width, height).getContext('2d');
  context.drawImage(image, 0, 0);
  const { data } = context.getImageData(0, 0, width, height);
  let woodCount = 0;
  let grassCount = 0;
  for (let offset = 0; offset < data.length; offset += 4) {
    const [red, green, blue] = data.subarray(offset, offset + 3);
    if (red > green && red > blue + 30) woodCount++;
    if (green > red + 5 && green > blue + 5) grassCount++;
  }
  return {
    width,
    woodFraction: woodCount / (width * height),
    grassFraction: grassCount / (width * height),
  };
};
