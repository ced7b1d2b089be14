import { screen } from '@testing-library/react-native';
import { useState } from 'react';

import { fillField, pressCheckbox } from '../../testing/interactions';
import { renderComponent } from '../../testing/renderComponent';
import { TagsField } from './TagsField';

const recordChange = jest.fn<undefined, [string[]]>();

function ControlledField() {
  const [value, setValue] = useState<string[]>([]);
  function changeValue(tags: string[]) {
    recordChange(tags);
    setValue(tags);
  }
  return <TagsField label="Tags" value={value} onChange={changeValue} maxCount={2} />;
}

it.each([
  ['Solar, heat pumps', ['solar', 'heat pumps']],
  ['#solar #retrofit', ['solar', 'retrofit']],
  ['solar; retrofit', ['solar', 'retrofit']],
  ['solar\nretrofit', ['solar', 'retrofit']],
  ['太陽光、断熱', ['太陽光', '断熱']],
  ['C# basics', ['c# basics']],
])('reads %j as the tags %j', async (text, expectedTags) => {
  await renderComponent(<ControlledField />);

  fillField('Tags', text);

  expect(recordChange).toHaveBeenLastCalledWith(expectedTags);
});

it('keeps a tag past the limit in the input', async () => {
  await renderComponent(<ControlledField />);

  fillField('Tags', 'solar,retrofit,wind,');

  expect(screen.getByLabelText('Tags')).toHaveDisplayValue('wind');
});

it('removes a pressed tag', async () => {
  await renderComponent(<ControlledField />);
  fillField('Tags', 'solar,retrofit,');

  await pressCheckbox('solar');

  expect(recordChange).toHaveBeenLastCalledWith(['retrofit']);
});
