from accounts.models import User
from catalogue.models import Coach, Program, Session
from console.admin.accounts import AccountAdmin
from console.admin.coaches import CoachAdmin
from console.admin.programs import ProgramAdmin
from console.admin.sessions import SessionAdmin
from console.site import site

site.register(Session, SessionAdmin)
site.register(Program, ProgramAdmin)
site.register(Coach, CoachAdmin)
site.register(User, AccountAdmin)
