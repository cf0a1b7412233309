export async function dragBy(page, locator, { deltaX = 0, deltaY = 0 }) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, { steps: 12 });
  await page.mouse.up();
}
