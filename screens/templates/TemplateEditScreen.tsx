import { skipToken } from '@reduxjs/toolkit/query/react';
import { toClockTimes, toTemplateTimes } from '../../data/time/templates';
import { useGetEntryDraftQuery } from '../../store/entriesApi';
import { useFindTemplateQuery } from '../../store/templatesApi';
import QueryView from '../shared/QueryView';
import { useLastFound } from '../shared/useLastFound';
import TemplateForm from './TemplateForm';
import type { ScreenProps } from '../../models/routes/routes';

export default function TemplateEditScreen({
  route,
}: ScreenProps<'TemplateEdit'>) {
  const { projectId, templateId } = route.params;
  const templateQuery = useLastFound(
    useFindTemplateQuery(templateId ?? skipToken),
  );
  const draftQuery = useGetEntryDraftQuery(
    templateId ? skipToken : route.params,
  );

  return templateId ? (
    <QueryView
      query={templateQuery}
      screen={{ variant: 'modal', title: 'Edit template' }}
    >
      {template => (
        <TemplateForm
          projectId={template.projectId}
          templateId={template.id}
          initialValues={{ name: template.name, ...toClockTimes(template) }}
        />
      )}
    </QueryView>
  ) : (
    <QueryView
      query={draftQuery}
      screen={{ variant: 'modal', title: 'New template' }}
    >
      {draft => (
        <TemplateForm
          projectId={projectId}
          initialValues={{ name: '', ...toClockTimes(toTemplateTimes(draft)) }}
        />
      )}
    </QueryView>
  );
}
