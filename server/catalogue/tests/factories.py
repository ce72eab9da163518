import factory

from catalogue.choices import Activity, Equipment, PublicationStatus, SessionLevel
from catalogue.models import Chapter, Coach, Program, ProgramEntry, Session


class CoachFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Coach
        django_get_or_create = ["name"]

    name = "Amara"
    qualifications = "Certified pre- and postnatal coach"


class SessionFactory(factory.django.DjangoModelFactory):
    """A published session."""

    class Meta:
        model = Session

    title = factory.Sequence(lambda index: f"Session {index}")
    description = "Slow squats."
    coach = factory.SubFactory(CoachFactory)
    level = SessionLevel.BEGINNER
    activity = Activity.STRENGTH
    equipment = factory.LazyFunction(lambda: [Equipment.MAT])
    met = 3.5
    is_low_impact = True
    is_recovery = False
    duration_sec = 600
    playlist_path = "sample/master.m3u8"
    thumbnail_key = "thumbnail"
    status = PublicationStatus.PUBLISHED


class ChapterFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Chapter

    session = factory.SubFactory(SessionFactory)
    start_sec = 0
    exercise_name = "Squat"
    cue = "Breathe out as you rise."


class ProgramFactory(factory.django.DjangoModelFactory):
    """A published program. `weeks=[[first, second], [third]]` adds those sessions."""

    class Meta:
        model = Program
        skip_postgeneration_save = True

    title = factory.Sequence(lambda index: f"Program {index}")
    description = "Four easy weeks."
    level = SessionLevel.BEGINNER
    thumbnail_key = "thumbnail"
    status = PublicationStatus.PUBLISHED

    @factory.post_generation
    def weeks(self, create, weeks):
        ProgramEntry.objects.bulk_create(
            ProgramEntry(program=self, session=session, week=week, position=position)
            for week, sessions in enumerate(weeks or [], start=1)
            for position, session in enumerate(sessions)
        )
