import type { ReputationEvent } from '../../api/generated';

/** The newest of `eventCount` events, with the sum of their points. */
export interface EventGroup extends ReputationEvent {
  eventCount: number;
}

function isRepetition(first: ReputationEvent, second: ReputationEvent): boolean {
  return (
    first.contribution !== undefined &&
    first.contribution.id === second.contribution?.id &&
    first.kind === second.kind &&
    first.isReversal === second.isReversal
  );
}

/** Merges consecutive `events` of one kind and source, such as several marks on one guide. */
export function groupEvents(events: ReputationEvent[]): EventGroup[] {
  const groups: EventGroup[] = [];
  for (const event of events) {
    const lastGroup = groups.at(-1);
    if (lastGroup && isRepetition(lastGroup, event)) {
      lastGroup.points += event.points;
      lastGroup.eventCount += 1;
    } else {
      groups.push({ ...event, eventCount: 1 });
    }
  }
  return groups;
}
