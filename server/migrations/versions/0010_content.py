"""Create guides, news and feedback, and load the first version of each guide."""

from pathlib import Path

from alembic import op
from sqlalchemy import text

from medivi.operator.ddl import create_operator_view

revision = "0010"
down_revision = "0009"

_GUIDE_DIRECTORY = Path(__file__).parents[1] / "guides"
_GUIDE_SLUGS = {
    "customer": ["pay", "top-up", "bank-card", "transfer", "health-card", "token"],
    "pharmacy": [
        "pharmacy-registration",
        "pharmacy-payments",
        "pharmacy-payouts",
        "pharmacy-profile",
    ],
}

_ARTICLE_COLUMNS = """
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    title_vi text NOT NULL CONSTRAINT title_is_not_blank CHECK (btrim(title_vi) <> ''),
    body_vi text NOT NULL CONSTRAINT body_is_not_blank CHECK (btrim(body_vi) <> ''),
    title_en text,
    body_en text CONSTRAINT translation_is_complete CHECK ((title_en IS NULL) = (body_en IS NULL))
"""

_TABLES = f"""
CREATE TABLE guides (
    {_ARTICLE_COLUMNS},
    slug text NOT NULL UNIQUE CONSTRAINT slug_is_url_safe CHECK (slug ~ '^[a-z0-9-]+$'),
    audience text NOT NULL
        CONSTRAINT audience_is_known CHECK (audience IN ('customer', 'pharmacy')),
    position bigint NOT NULL DEFAULT 1000
);

CREATE TABLE news_items (
    {_ARTICLE_COLUMNS},
    published_at timestamptz NOT NULL DEFAULT now()
        CONSTRAINT published_at_is_after_epoch CHECK (published_at > 'epoch')
);
CREATE INDEX ON news_items (published_at, id);

CREATE TABLE feedback (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    transaction_id uuid REFERENCES transactions,
    text text NOT NULL CONSTRAINT text_fits CHECK (length(text) BETWEEN 1 AND 1000),
    created_at timestamptz NOT NULL
);
CREATE INDEX ON feedback (created_at);
"""

_INSERT_GUIDE = text("""
    INSERT INTO guides (slug, audience, position, title_vi, body_vi, title_en, body_en)
    VALUES (:slug, :audience, :position, :title_vi, :body_vi, :title_en, :body_en)
""")


def _read_guide(slug: str, language: str) -> dict[str, str]:
    source = (_GUIDE_DIRECTORY / f"{slug}.{language}.md").read_text(encoding="utf-8")
    heading, body = source.split("\n", maxsplit=1)
    return {f"title_{language}": heading.removeprefix("# "), f"body_{language}": body.strip()}


def upgrade() -> None:
    op.execute(_TABLES)
    for audience, slugs in _GUIDE_SLUGS.items():
        for index, slug in enumerate(slugs, start=1):
            # Gaps in `position` let the operator insert a guide between two others.
            values = {"slug": slug, "audience": audience, "position": index * 10}
            op.get_bind().execute(
                _INSERT_GUIDE, {**values, **_read_guide(slug, "vi"), **_read_guide(slug, "en")}
            )
    create_operator_view("guides", "SELECT * FROM guides")
    create_operator_view("news", "SELECT * FROM news_items")
    op.execute("GRANT INSERT, UPDATE, DELETE ON operator.guides, operator.news TO medivi_operator")
    create_operator_view(
        "feedback",
        """
        SELECT feedback.created_at, users.phone, users.full_name, transactions.reference,
            feedback.text
        FROM feedback
        JOIN users ON users.id = feedback.user_id
        LEFT JOIN transactions ON transactions.id = feedback.transaction_id
        """,
    )
