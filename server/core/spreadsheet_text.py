FORMULA_PREFIXES = ("=", "+", "-", "@", "＝", "＋", "－", "＠")


def is_formula(text: str) -> bool:
    """Whether a spreadsheet program could evaluate `text` instead of showing it."""
    return text.lstrip().startswith(FORMULA_PREFIXES)
