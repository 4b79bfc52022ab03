import { screen } from '@testing-library/react-native';

import { createTestProject } from '../support/createTestProject';
import { pressControl, renderEditor } from '../support/renderApp';

const PROJECT = createTestProject();

function getTextContent(node) {
  return typeof node === 'string' ? node : node.children.map(getTextContent).join('');
}

async function readMaterials(tabName, viewNames) {
  await pressControl(tabName, 'tab');
  const texts = [];
  for (const viewName of viewNames) {
    await pressControl(viewName, 'radio');
    texts.push(...screen.getAllByText(/\w/).map(getTextContent));
  }
  return texts;
}

async function readInBothLanguages() {
  await renderEditor(PROJECT);
  const englishTexts = await readMaterials('Materials', ['Cut list', 'Diagrams', 'Purchase']);
  await pressControl('Back');
  await pressControl('Settings');
  await pressControl('Español', 'radio');
  await pressControl('Atrás');
  await pressControl(/^Test deck/);
  const spanishTexts = await readMaterials('Materiales', ['Cortes', 'Diagramas', 'Compras']);
  return { englishTexts, spanishTexts };
}

test('in Spanish, the project name is the only wording on Materials that stays as it was', async () => {
  const { englishTexts, spanishTexts } = await readInBothLanguages();
  const unchangedTexts = spanishTexts.filter(
    (text) => /[a-z]{2}/.test(text) && englishTexts.includes(text),
  );
  expect(spanishTexts).toContain('2x8 de pino del sur tratado');
  expect([...new Set(unchangedTexts)]).toEqual([PROJECT.name]);
});

test('in Spanish, the numbers on Materials are unchanged', async () => {
  const { englishTexts, spanishTexts } = await readInBothLanguages();
  const listNumbers = (texts) => texts.join(' ').match(/\d+(?:[.,/]\d+)*/g);
  expect(spanishTexts).toContain(`16'-0"`);
  expect(listNumbers(spanishTexts)).toEqual(listNumbers(englishTexts));
});
