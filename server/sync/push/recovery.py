"""The private list that receives new tasks whose own list is purged or inaccessible."""

from django.utils.translation import to_language

from sync.models import Language
from sync.push.working_set import WorkingSet
from tasks.models import TaskList

# Machine-translated from English.
RECOVERY_LIST_TITLES: dict[str, str] = {
    Language.ENGLISH: "Recovered tasks",
    Language.TURKISH: "Kurtarılan görevler",
    Language.GERMAN: "Wiederhergestellte Aufgaben",
    Language.FRENCH: "Tâches récupérées",
    Language.SPANISH: "Tareas recuperadas",
    Language.PORTUGUESE: "Tarefas recuperadas",
    Language.RUSSIAN: "Восстановленные задачи",
    Language.HINDI: "पुनर्प्राप्त कार्य",
    Language.INDONESIAN: "Tugas yang dipulihkan",
    Language.ARABIC: "المهام المستردة",
    Language.JAPANESE: "復元されたタスク",
    Language.KOREAN: "복구된 할 일",
}


def get_or_create_recovery_list(working_set: WorkingSet) -> TaskList:
    if working_set.recovery_list is None:
        working_set.recovery_list = TaskList(
            owner=working_set.user,
            title=_get_recovery_list_title(working_set),
            created_at=working_set.synced_at,
            updated_at=working_set.synced_at,
        )
        working_set.add_list(working_set.recovery_list)
    return working_set.recovery_list


def _get_recovery_list_title(working_set: WorkingSet) -> str:
    locale = working_set.settings.language or working_set.user.locale
    language, _, _ = to_language(locale).partition("-")
    return RECOVERY_LIST_TITLES.get(language, RECOVERY_LIST_TITLES[Language.ENGLISH])
