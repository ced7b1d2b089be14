import type { Person } from '../../api/generated';
import { PagedList, type PagedListProps } from '../../components/PagedList';
import { PersonRow } from './PersonRow';

const renderPerson = ({ item }: { item: Person }) => <PersonRow person={item} />;

export function PersonList(props: Pick<PagedListProps<Person>, 'query' | 'empty' | 'header'>) {
  return <PagedList {...props} renderItem={renderPerson} />;
}
