import times from 'lodash/times';

// Every SVG element is a native view, so shapes of one color are joined into the data of one Path.

export function createRectPath({ x, y, width, height, rx = 0 }) {
  if (rx === 0) {
    return `M${x} ${y}h${width}v${height}h${-width}z`;
  }
  const innerWidth = width - 2 * rx;
  const innerHeight = height - 2 * rx;
  const arc = `a${rx} ${rx} 0 0 1`;
  return (
    `M${x + rx} ${y}h${innerWidth}${arc} ${rx} ${rx}v${innerHeight}${arc} ${-rx} ${rx}` +
    `h${-innerWidth}${arc} ${-rx} ${-rx}v${-innerHeight}${arc} ${rx} ${-rx}z`
  );
}

export function createCirclePath({ cx, cy, r }) {
  return `M${cx - r} ${cy}a${r} ${r} 0 1 1 ${2 * r} 0a${r} ${r} 0 1 1 ${-2 * r} 0z`;
}

export function repeatPath(count, createPath) {
  return times(count, createPath).join('');
}
