import { fireEvent, screen } from '@testing-library/react-native';
import { launchApp, pressControl } from '../../../test/support/launchApp';
import type { AppRuntime } from '../../services/AppRuntime';

async function seedProjects({ workspace }: AppRuntime) {
  const titles = ['Canción de cuna', 'Blues in E', 'Choir audition'];
  for (const [index, title] of titles.entries()) {
    const { session } = await workspace.createProject(title);
    session.setMetadata({ updatedAt: index });
  }
}

async function launchLibrary() {
  const app = await launchApp({ engineKind: 'fake', seedData: seedProjects });
  await screen.findByText('Blues in E');
  return app;
}

function getListedTitles(): string[] {
  const menuButtons = screen.queryAllByRole('button', { name: /^Actions for/ });
  return menuButtons.map(button => button.props.accessibilityLabel.replace('Actions for ', ''));
}

test('lists the newest project first', async () => {
  await launchLibrary();

  expect(getListedTitles()).toEqual(['Choir audition', 'Blues in E', 'Canción de cuna']);
});

test('sorts by name', async () => {
  await launchLibrary();

  await pressControl('Sort projects');
  await pressControl('Name', 'radio');

  expect(getListedTitles()).toEqual(['Blues in E', 'Canción de cuna', 'Choir audition']);
});

test.each(['cancion', ' CUNA ', 'cancoin de'])('finds a title from the query "%s"', async query => {
  await launchLibrary();

  fireEvent.changeText(screen.getByLabelText('Search projects'), query);

  expect(getListedTitles()).toEqual(['Canción de cuna']);
});

test('renames a project and keeps quotes and markup as text', async () => {
  await launchLibrary();

  await pressControl('Actions for Blues in E');
  await pressControl('Rename');
  fireEvent.changeText(screen.getByLabelText('Project name'), "  <b>Rock 'n' roll</b> ");
  await pressControl('Save');

  expect(await screen.findByText("<b>Rock 'n' roll</b>")).toBeOnTheScreen();
});

test('duplicates a project', async () => {
  await launchLibrary();

  await pressControl('Actions for Blues in E');
  await pressControl('Duplicate');

  expect(await screen.findByText('Blues in E copy')).toBeOnTheScreen();
});

test.each([
  ['Delete', ['Choir audition', 'Canción de cuna']],
  ['Cancel', ['Choir audition', 'Blues in E', 'Canción de cuna']],
])('%s in the delete confirmation leaves %j', async (answer, expectedTitles) => {
  await launchLibrary();

  await pressControl('Actions for Blues in E');
  await pressControl('Delete');
  await pressControl(answer);

  expect(getListedTitles()).toEqual(expectedTitles);
});

test('marks a project that cannot be read and keeps it', async () => {
  const { services } = await launchLibrary();
  await services.database.executeQuery("UPDATE projects SET data = '{' WHERE title = 'Blues in E'");

  await pressControl(/^Blues in E/);

  expect(await screen.findByText("Can't open")).toBeOnTheScreen();
  expect(getListedTitles()).toHaveLength(3);
});

test('offers the demo song below the projects until it is one of them', async () => {
  await launchApp({ seedData: seedProjects });

  await pressControl('Try the demo song');
  await pressControl('Back');

  await screen.findByRole('button', { name: 'Actions for Demo song' });
  expect(screen.queryByText('Try the demo song')).not.toBeOnTheScreen();
});

test('a Library that fails to render is shown again by Retry', async () => {
  const { services } = await launchApp({ engineKind: 'fake', seedData: seedProjects });
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await services.database.executeQuery("UPDATE projects SET thumbnail = 'null'");
  await pressControl('Actions for Blues in E');
  await pressControl('Rename');
  await pressControl('Save');
  await screen.findByText('Something went wrong');
  await services.database.executeQuery("UPDATE projects SET thumbnail = ''");

  await pressControl('Retry');

  expect(await screen.findByText('Blues in E')).toBeOnTheScreen();
  consoleError.mockRestore();
});
