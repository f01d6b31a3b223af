#include "ManualAudioDevice.hpp"

#include <mutex>
#include <vector>

namespace pitchloom {
namespace node {
namespace {

std::mutex devicesMutex;
// In order of start.
std::vector<ManualAudioDevice*> runningDevices;
DeviceLatency deviceLatency;

}  // namespace

void ManualAudioDevice::start(const DeviceRequest& request, DeviceCallback& callback) {
  const std::lock_guard lock(devicesMutex);
  request_ = request;
  callback_ = &callback;
  runningDevices.push_back(this);
}

void ManualAudioDevice::stop() {
  const std::lock_guard lock(devicesMutex);
  std::erase(runningDevices, this);
}

DeviceLatency ManualAudioDevice::getLatency() {
  const std::lock_guard lock(devicesMutex);
  return deviceLatency;
}

std::optional<DeviceRequest> ManualAudioDevice::getRequest() {
  const std::lock_guard lock(devicesMutex);
  if (runningDevices.empty()) return std::nullopt;
  return runningDevices.back()->request_;
}

void ManualAudioDevice::processAudio(std::span<const float> input, std::span<float> stereoOutput) {
  const std::lock_guard lock(devicesMutex);
  if (runningDevices.empty()) return;
  const ManualAudioDevice& device = *runningDevices.back();
  const int frameCount = static_cast<int>(stereoOutput.size() / 2);
  std::vector<float> paddedInput(input.begin(), input.end());
  paddedInput.resize(frameCount);
  device.callback_->processAudio(device.request_.inputEnabled ? paddedInput.data() : nullptr,
                                 stereoOutput.data(), frameCount);
}

void ManualAudioDevice::setLatency(const DeviceLatency& latency) {
  const std::lock_guard lock(devicesMutex);
  deviceLatency = latency;
}

}  // namespace node

std::unique_ptr<AudioDevice> createPlatformAudioDevice() {
  return std::make_unique<node::ManualAudioDevice>();
}

}  // namespace pitchloom
