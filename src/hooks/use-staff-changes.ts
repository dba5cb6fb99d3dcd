import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { api } from '@src/api/client'
import { isApiError } from '@src/api/errors'
import type { StaffMember, StaffRole } from '@src/api/pharmacy'
import type { AddStaffSheetProps } from '@src/components/pharmacy/add-staff-sheet'
import { showToast } from '@src/components/toast'
import { formatPhone, formatTypedMobileNumber } from '@src/lib/identifiers'

import { useRefreshQueries } from './use-query'
import { useTokenConfirmation } from './use-token-confirmation'

const EMPTY_DRAFT = { phone: '', role: 'accountant' as StaffRole }

/** Adds and removes staff. The owner confirms each change with the token PIN. */
export function useStaffChanges(pharmacyId: string) {
  const { t } = useTranslation('pharmacy')
  const token = useTokenConfirmation()
  const refreshQueries = useRefreshQueries()
  const [draft, setDraft] = useState(EMPTY_DRAFT)
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const [phoneError, setPhoneError] = useState<string>()

  function addMember() {
    if (draft.phone.trim() === '')
      return setPhoneError(t('staff.phoneRequired'))
    setIsSheetOpen(false)
    token.confirm({
      summary: t('staff.addSummary', {
        phone: formatTypedMobileNumber(draft.phone) ?? draft.phone,
        role: t(`staff.roles.${draft.role}`),
      }),
      action: async getConfirmation => {
        try {
          await api.post('/pharmacies/{pharmacyId}/staff', {
            path: { pharmacyId },
            body: { ...draft, confirmation: getConfirmation() },
          })
        } catch (error) {
          if (!isApiError(error) || error.details.field !== 'phone') throw error
          setPhoneError(error.message)
          return setIsSheetOpen(true)
        }
        setDraft(EMPTY_DRAFT)
        await refreshQueries()
        showToast(t('staff.added'))
      },
    })
  }

  function removeMember(member: StaffMember) {
    token.confirm({
      summary: t('staff.removeLabel', { phone: formatPhone(member.phone) }),
      action: async getConfirmation => {
        await api.post('/pharmacies/{pharmacyId}/staff/{staffId}/remove', {
          path: { pharmacyId, staffId: member.id },
          body: { confirmation: getConfirmation() },
        })
        await refreshQueries()
        showToast(t('staff.removed'))
      },
    })
  }

  const addSheetProps: AddStaffSheetProps = {
    ...draft,
    isOpen: isSheetOpen,
    errorMessage: phoneError,
    onChangePhone: phone => {
      setDraft({ ...draft, phone })
      setPhoneError(undefined)
    },
    onChangeRole: role => setDraft({ ...draft, role }),
    onSubmit: addMember,
    onClose: () => setIsSheetOpen(false),
  }

  return {
    addSheetProps,
    tokenSheetProps: token.sheetProps,
    errorMessage: token.errorMessage,
    openAddSheet: () => setIsSheetOpen(true),
    removeMember,
  }
}
