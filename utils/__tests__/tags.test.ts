import { diffTagNames, toggleTagName } from '../tags';

it('ignores case and spacing when comparing tag lists', () => {
  expect(diffTagNames(['VIP', 'free guide'], [' free  Guide', 'coach'])).toEqual({
    add: ['coach'],
    remove: ['VIP'],
  });
});

it('removes a tag that is selected in another case', () => {
  expect(toggleTagName(['VIP'], 'vip')).toEqual([]);
});
