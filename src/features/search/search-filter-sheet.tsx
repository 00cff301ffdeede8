import { ChipGroup } from '@/components/ui/chip';
import { DifficultyChips, SubjectChips } from '@/components/content/filter-chips';
import { FilterSheet } from '@/components/ui/filter-sheet';
import { COMMON_TEXT } from '@/constants/strings/common';
import { SEARCH_TEXT } from '@/constants/strings/search';
import { catalog } from '@/content/catalog';
import { countFilters, NO_FILTERS, STUDY_STATES, type SearchFilters } from '@/rules/search/filters';
import type { SubjectId } from '@/rules/subjects';

interface FilterProps {
  filters: SearchFilters;
  onChange: (filters: SearchFilters) => void;
}

function listTags(subjectIds: SubjectId[]): string[] {
  return [
    ...new Set(
      catalog.questions.filter(({ subjectId }) => subjectIds.includes(subjectId)).flatMap(({ tags }) => tags),
    ),
  ];
}

/** Tags belong to subjects, so deselecting a subject deselects its tags. */
export function SearchSubjectChips({ filters, onChange, title }: FilterProps & { title?: string }) {
  const selectSubjects = (subjectIds: SubjectId[]) =>
    onChange({
      ...filters,
      subjectIds,
      tags: listTags(subjectIds).filter((tag) => filters.tags.includes(tag)),
    });
  return <SubjectChips title={title} selection={filters.subjectIds} onChange={selectSubjects} />;
}

export function SearchFilterSheet({ filters, onChange, resultCount }: FilterProps & { resultCount: number }) {
  return (
    <FilterSheet
      activeCount={countFilters(filters)}
      resultCount={resultCount}
      onClear={() => onChange(NO_FILTERS)}
    >
      <ChipGroup
        title={SEARCH_TEXT.studyState}
        values={STUDY_STATES}
        getLabel={(state) => COMMON_TEXT.studyStates[state]}
        selection={filters.studyStates}
        onChange={(studyStates) => onChange({ ...filters, studyStates })}
      />
      <DifficultyChips
        selection={filters.difficulties}
        onChange={(difficulties) => onChange({ ...filters, difficulties })}
      />
      <SearchSubjectChips title={SEARCH_TEXT.subjectFilter} filters={filters} onChange={onChange} />
      {filters.subjectIds.length > 0 && (
        <ChipGroup
          title={SEARCH_TEXT.tag}
          values={listTags(filters.subjectIds)}
          getLabel={String}
          selection={filters.tags}
          onChange={(tags) => onChange({ ...filters, tags })}
        />
      )}
    </FilterSheet>
  );
}
