"""Replaces CatalogueVersion.token on every write to a table that GET /catalogue reads.

Triggers, unlike model signals, also cover bulk queries and manual SQL. They run before the
statement, so every writer locks the version row first and two writers cannot deadlock.
"""

from django.db import migrations

TABLE_NAMES = [
    "catalogue_coach",
    "catalogue_session",
    "catalogue_program",
    "catalogue_programentry",
]

CREATE_FUNCTION = """
CREATE FUNCTION replace_catalogue_version() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO catalogue_catalogueversion (id, token) VALUES (1, gen_random_uuid())
    ON CONFLICT (id) DO UPDATE SET token = excluded.token;
    RETURN NULL;
END
$$
"""

CREATE_TRIGGER = """
CREATE TRIGGER replace_catalogue_version BEFORE INSERT OR UPDATE OR DELETE ON {table_name}
FOR EACH STATEMENT EXECUTE FUNCTION replace_catalogue_version()
"""


class Migration(migrations.Migration):
    dependencies = [("catalogue", "0001_initial")]

    operations = [
        migrations.RunSQL(
            sql=[
                CREATE_FUNCTION,
                *(CREATE_TRIGGER.format(table_name=table_name) for table_name in TABLE_NAMES),
            ],
            reverse_sql=["DROP FUNCTION replace_catalogue_version CASCADE"],
        )
    ]
