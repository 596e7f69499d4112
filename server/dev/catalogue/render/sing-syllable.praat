# Resynthesizes one spoken syllable so that its voiced part starts at consonant_seconds,
# lasts voiced_seconds and follows contour (one frequency in hertz per step_seconds).
form Sing syllable
    sentence input_path
    sentence output_path
    real consonant_seconds
    real voiced_seconds
    real step_seconds
    sentence contour
endform

recording = Read from file: input_path$
recording_seconds = Get total duration
# Overlap-add truncates its output at three times the input's length, so the input is padded.
padding = 0.1
sound = Extract part: -padding, recording_seconds + voiced_seconds, "rectangular", 1, "no"
total_seconds = Get total duration

selectObject: recording
pitch = To Pitch (cc): 0.005, 120, 15, "no", 0.08, 0.55, 0.01, 0.35, 0.14, 550
frame_count = Get number of frames
run_length = 0
longest_run_length = 0
for frame to frame_count
    frequency = Get value in frame: frame, "Hertz"
    run_length = if frequency = undefined then 0 else run_length + 1 fi
    if run_length > longest_run_length
        longest_run_length = run_length
        last_frame = frame
    endif
endfor
voiced_end = Get time from frame number: last_frame
voiced_end += padding
source_seconds = longest_run_length * 0.005
voiced_start = voiced_end - source_seconds

# A recording reaches its main vowel late. That part is lengthened, and the glide before it is kept short.
head_seconds = 0.6 * source_seconds
nucleus_seconds = 0.25 * source_seconds
tail_seconds = 0.15 * source_seconds
edge_factor = min (1, 0.08 / head_seconds, 0.35 * voiced_seconds / head_seconds)
nucleus_factor = (voiced_seconds - edge_factor * (head_seconds + tail_seconds)) / nucleus_seconds
nucleus_start = voiced_start + head_seconds
nucleus_end = nucleus_start + nucleus_seconds
consonant_factor = min (1, consonant_seconds / max (0.001, voiced_start - padding))

duration_tier = Create DurationTier: "duration", 0, total_seconds
epsilon = 0.00001
Add point: voiced_start - epsilon, consonant_factor
Add point: voiced_start, edge_factor
Add point: nucleus_start - epsilon, edge_factor
Add point: nucleus_start, nucleus_factor
Add point: nucleus_end - epsilon, nucleus_factor
Add point: nucleus_end, edge_factor

# A pitch tier is indexed by source time, so each step is mapped back through the duration tier.
pitch_tier = Create PitchTier: "pitch", 0, total_seconds
frequencies$# = splitByWhitespace$# (contour$)
for step to size (frequencies$#)
    seconds = (step - 1) * step_seconds
    in_head = min (seconds, head_seconds * edge_factor)
    in_nucleus = min (seconds - in_head, nucleus_seconds * nucleus_factor)
    source_time = voiced_start + (seconds - in_nucleus) / edge_factor + in_nucleus / nucleus_factor
    Add point: source_time, number (frequencies$# [step])
endfor

selectObject: sound
manipulation = To Manipulation: 0.005, 120, 550
plusObject: pitch_tier
Replace pitch tier
selectObject: manipulation, duration_tier
Replace duration tier
selectObject: manipulation
Get resynthesis (overlap-add)
onset = voiced_start * consonant_factor
Extract part: onset - consonant_seconds, onset + voiced_seconds, "rectangular", 1, "no"
Scale peak: 0.9
Save as raw 16-bit little-endian file: output_path$
