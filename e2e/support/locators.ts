export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const field = (page, name) => page.getByRole('textbox', { name, exact: true });
export const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true }).first();
export const chip = (page, name) => page.getByRole('radio', { name, exact: true });
export const dropdown = (page, name) => page.getByRole('combobox', { name, exact: true });
export const shopRow = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}`) });
