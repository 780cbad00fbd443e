import {expect, getVisibleText, pressButtons} from '../support';
import type {BaseContext, ScreenCase} from './screenCases';

export async function openScreen<Context extends BaseContext>(
  {route, steps, expectedText}: ScreenCase<Context>,
  context: Context,
) {
  const {page} = context;
  for (const step of steps)
    await (typeof step === 'function' ? step(context) : pressButtons(page, step));
  // React Navigation sets the document's title to the name of the focused route.
  await expect(page).toHaveTitle(route === 'Explore' ? /^(Explore|Map|Feed)$/ : route);
  if (expectedText) await getVisibleText(page, expectedText).first().waitFor();
}
