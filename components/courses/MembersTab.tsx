import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { EmptyState, NoSearchResults } from '@/components/common/EmptyState';
import { PagedList } from '@/components/common/PagedList';
import { ScreenFooter } from '@/components/common/Screen';
import { SearchBar } from '@/components/common/SearchBar';
import { ContactPickerSheet } from '@/components/contacts/ContactPickerSheet';
import { useDebouncedSearch } from '@/hooks/useDebouncedSearch';
import { useDisclosure } from '@/hooks/useDisclosure';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { CourseResponse, EnrollmentResponse } from '@/services/api/generated';
import {
  createEnrollmentMutation,
  listEnrollmentsOptions,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { showToast } from '@/services/toast';

import { EnrollmentCard } from './EnrollmentCard';
import { EnrollmentSheet } from './EnrollmentSheet';

export function MembersTab({ course }: { course: CourseResponse }): ReactNode {
  const { t } = useTranslation('courses', { keyPrefix: 'members' });
  const [searchText, setSearchText] = useState('');
  const [selectedEnrollment, setSelectedEnrollment] = useState<EnrollmentResponse>();
  const search = useDebouncedSearch(searchText);
  const contactPicker = useDisclosure();
  const memberSheet = useDisclosure();
  const query = usePagedQuery(listEnrollmentsOptions({ query: { courseId: course.id, search } }), {
    keepsPreviousData: true,
  });
  const grant = useMutation({
    ...createEnrollmentMutation(),
    onSuccess: ({ contact }) => showToast({ message: t('granted', { name: contact.displayName }) }),
  });

  function grantAccess(contactId: string): void {
    memberSheet.onClose();
    grant.mutate({ body: { courseId: course.id, contactId } });
  }

  function openMember(enrollment: EnrollmentResponse): void {
    setSelectedEnrollment(enrollment);
    memberSheet.onOpen();
  }

  return (
    <>
      {(course.memberCount > 0 || searchText !== '') && (
        <View className="px-4 pt-3">
          <SearchBar value={searchText} onChange={setSearchText} placeholder={t('search')} />
        </View>
      )}
      <PagedList
        query={query}
        subject={t('subject')}
        renderItem={(enrollment) => (
          <EnrollmentCard enrollment={enrollment} onPress={() => openMember(enrollment)} />
        )}
        empty={
          search ? (
            <NoSearchResults search={search} onClear={() => setSearchText('')} />
          ) : (
            <EmptyState
              icon="people-outline"
              title={t('emptyTitle')}
              message={t(`emptyMessages.${course.access}`)}
            />
          )
        }
      />
      <ScreenFooter>
        <Button
          label={t('add')}
          icon="person-add-outline"
          isLoading={grant.isPending}
          onPress={contactPicker.onOpen}
        />
      </ScreenFooter>
      <ContactPickerSheet
        {...contactPicker}
        title={t('pickerTitle')}
        onSelect={({ id }) => grantAccess(id)}
      />
      {selectedEnrollment && (
        <EnrollmentSheet
          {...memberSheet}
          enrollment={selectedEnrollment}
          isCoursePublished={course.isPublished}
          onRestore={() => grantAccess(selectedEnrollment.contactId)}
        />
      )}
    </>
  );
}
