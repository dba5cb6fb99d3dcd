"""Session tokens. Issuing and checking one needs a Flask application context."""

from uuid import UUID, uuid4

from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import bindparam, update

from medivi.auth.current_user import CurrentUser
from medivi.auth.models import User
from medivi.context import Context
from medivi.database import get_table
from medivi.errors import InvalidSessionError
from medivi.wallets.holders import SELECT_HOLDERS

_users = get_table(User)
_SELECT_SESSION_USER = SELECT_HOLDERS.where(
    _users.c.id == bindparam("user_id"), _users.c.session_id == bindparam("session_id")
)


def _set_session_id(context: Context, user_id: UUID, session_id: UUID | None) -> None:
    context.session.execute(update(User).where(User.id == user_id).values(session_id=session_id))


def start_session(context: Context, user_id: UUID) -> str:
    """Return a new session token, which revokes the user's previous one."""
    session_id = uuid4()
    _set_session_id(context, user_id, session_id)
    session_token: str = create_access_token(
        str(user_id),
        expires_delta=context.settings.session_lifetime,
        additional_claims={"jti": str(session_id)},
    )
    return session_token


def revoke_session(context: Context, user_id: UUID) -> None:
    _set_session_id(context, user_id, None)


def authenticate_token(context: Context, session_token: str) -> CurrentUser:
    try:
        claims = decode_token(session_token)
    except (PyJWTError, JWTExtendedException) as error:
        raise InvalidSessionError from error
    parameters = {"user_id": UUID(claims["sub"]), "session_id": UUID(claims["jti"])}
    row = context.session.execute(_SELECT_SESSION_USER, parameters).one_or_none()
    if row is None:
        raise InvalidSessionError
    return CurrentUser(*row)
