from dinewick.analysis import extract_topics


def extract_pairs(text, stars=None):
    return {(mention.topic, mention.kind) for mention in extract_topics(text, stars)}


def extract_subjects(text, stars=None):
    return [(mention.subject, mention.kind) for mention in extract_topics(text, stars)]


def extract_certain_praise(text, stars=None):
    return [
        mention.subject
        for mention in extract_topics(text, stars)
        if mention.kind == "praise" and mention.is_certain
    ]
