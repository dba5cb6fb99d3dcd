from flask import request

from medivi.localization import Language


def get_request_language() -> Language:
    """Return the language that `Accept-Language` prefers; Vietnamese by default."""
    return Language(request.accept_languages.best_match(list(Language), Language.VIETNAMESE))
