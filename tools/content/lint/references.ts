import { laws, syllabi, topicEntries, type Topic } from '../sources';

export function findRepeats(values: string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

/** Reports repeated ids and references to topics, figures, tags and laws that do not exist. */
export function lintReferences(topic: Topic): string[] {
  const findEntry = (id: string) => topicEntries.find((entry) => entry.id === id && id !== topic.id);
  const owners = [topic, ...topic.questions];
  const messages = findRepeats(topic.questions.map(({ id }) => id)).map(
    (id) => `${id}: repeated question id`,
  );
  if (topic.kind === 'keypoint' && topic.basics.length === 0)
    messages.push('basics: a key point needs at least one');
  if (topic.kind === 'basic' && topic.basics.length > 0) messages.push('basics: only a key point lists them');
  for (const id of topic.basics) {
    if (findEntry(id)?.kind !== 'basic') messages.push(`basics: broken link, "${id}" is not a basic`);
  }
  for (const { id, figure, basis } of owners) {
    if (figure && !(figure in topic.figures)) messages.push(`${id}: broken link to figure "${figure}"`);
    for (const { law } of basis)
      if (!(law in laws)) messages.push(`${id}: law "${law}" is not in content/laws.yaml`);
  }
  for (const id of Object.keys(topic.figures)) {
    if (!owners.some(({ figure }) => figure === id)) messages.push(`figure ${id}: unused`);
  }
  for (const { id, tags, related } of topic.questions) {
    for (const tag of tags) {
      if (!syllabi[topic.subjectId].tags.includes(tag))
        messages.push(`${id}: tag "${tag}" is not in the syllabus`);
    }
    for (const topicId of related)
      if (!findEntry(topicId)) messages.push(`${id}: broken link to topic "${topicId}"`);
  }
  return messages;
}
