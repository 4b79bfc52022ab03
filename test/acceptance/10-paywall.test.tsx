import { screen } from '@testing-library/react-native';
import { createTestProject } from '../support/createTestProject';
import { pressControl, renderEditor } from '../support/renderApp';

async function pressExportTab(storeMode) {
  await renderEditor(createTestProject(), { storeMode });
  await pressControl('Export, needs Premium', 'tab');
}

test('the Export tab opens the paywall for a free user', async () => {
  await pressExportTab('normal');
  expect(screen.getByRole('radio', { name: /Monthly/ })).toHaveTextContent(/\$9\.99 \/ month/);
  expect(screen.getByRole('radio', { name: /Annual/ })).toHaveTextContent(
    /7 days free.*\$59\.99 \/ year/,
  );
});

test('offline, the paywall shows the connect message', async () => {
  await pressExportTab('offline');
  expect(screen.getByText('Connect to the internet to subscribe.')).toBeOnTheScreen();
});
